import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { Button } from '@/src/components/ui/Button';
import { Choices } from '@/src/components/ui/Choices';
import { Section } from '@/src/components/ui/Section';
import { useAction } from '@/src/hooks/useAction';
import { useSaved } from '@/src/hooks/useSaved';
import type { RtkService } from '@/src/services/rtk';
import { profilesSlot } from '@/src/services/rtk/slots';
import { simulatedDevice } from './adapters';
import { ReplayControls } from './ReplayControls';
import { useSettings } from './settings';
import type { SimulatedCaster } from './simulatedCaster';
import type { SimulatedReceiver } from './simulatedReceiver';
import { SIMULATED_CASTER } from './site';
import { WalkPad } from './WalkPad';

const fixes = [
  { value: 'fixed', label: 'Fixed' },
  { value: 'float', label: 'Float' },
  { value: 'single', label: 'Single' },
  { value: 'none', label: 'No fix' },
] as const;

const noises = [
  { value: 0, label: 'None' },
  { value: 0.004, label: 'Steady hand' },
  { value: 0.03, label: 'Swaying' },
];

const links = [
  { value: 'good', label: 'Good' },
  { value: 'silent', label: 'Silent' },
  { value: 'lost', label: 'Out of range' },
] as const;

const services = [
  { value: 'streaming', label: 'Streaming' },
  { value: 'silent', label: 'No data' },
  { value: 'unreachable', label: 'Unreachable' },
] as const;

export function ReceiverControls({
  rtk,
  receiver,
}: {
  rtk: RtkService;
  receiver: SimulatedReceiver;
}): ReactNode {
  const { fix, noiseM, silent, inRange, recording } = useSettings(receiver);
  const device = useAtomValue(rtk.live.device);
  const status = useAtomValue(rtk.live.status);
  const connect = useAction(() => rtk.devices.connect(simulatedDevice));
  const quality = silent ? 'silent' : 'good';

  return (
    <Section title="Receiver">
      {(device?.id !== simulatedDevice.id || status === 'disconnected') && (
        <Button icon="bluetooth" label="Connect the simulated receiver" onPress={connect.run} />
      )}
      {!recording && (
        <>
          <WalkPad receiver={receiver} />
          <Choices
            label="Fix type"
            options={fixes}
            value={fix}
            onChange={(value) => receiver.set({ fix: value })}
          />
          <Choices
            label="Noise"
            options={noises}
            value={noiseM}
            onChange={(value) => receiver.set({ noiseM: value })}
          />
        </>
      )}
      <Choices
        label="Link"
        options={links}
        value={inRange ? quality : 'lost'}
        onChange={(link) => receiver.set({ silent: link === 'silent', inRange: link !== 'lost' })}
      />
      <ReplayControls receiver={receiver} onStart={connect.run} />
    </Section>
  );
}

export function CasterControls({ rtk, caster }: { rtk: RtkService; caster: SimulatedCaster }): ReactNode {
  const { service } = useSettings(caster);
  const [profiles] = useSaved(profilesSlot);
  const { username, password, host, port, mountpoint } = SIMULATED_CASTER;

  const use = useAction(async () => {
    const id = profiles.find((profile) => profile.host === host)?.id;
    await rtk.profiles.save(SIMULATED_CASTER, id);
    if (id) await rtk.profiles.choose(id);
  });

  return (
    <Section title="Caster">
      <Button variant="secondary" icon="cloud-download" label="Use the simulated caster" onPress={use.run} />
      <Choices
        label={`ntrip://${username}:${password}@${host}:${port}/${mountpoint}`}
        options={services}
        value={service}
        onChange={(value) => caster.set({ service: value })}
      />
    </Section>
  );
}
