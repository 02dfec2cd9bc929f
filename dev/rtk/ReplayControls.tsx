import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { useState, type ReactNode } from 'react';
import { Button } from '@/src/components/ui/Button';
import { Notice } from '@/src/components/ui/Notice';
import { useAction } from '@/src/hooks/useAction';
import { toBursts } from './recording';
import { useSettings } from './settings';
import type { SimulatedReceiver } from './simulatedReceiver';

export function ReplayControls({
  receiver,
  onStart,
}: {
  receiver: SimulatedReceiver;
  onStart(): void;
}): ReactNode {
  const { recording } = useSettings(receiver);
  const [unplayable, setUnplayable] = useState<string | null>(null);

  const pick = useAction(async () => {
    const [asset] = (await getDocumentAsync()).assets ?? [];
    if (!asset) return;
    const bursts = toBursts(new Uint8Array(await (asset.file ?? new File(asset.uri)).arrayBuffer()));
    setUnplayable(bursts.length === 0 ? asset.name : null);
    if (bursts.length === 0) return;
    receiver.set({ recording: { name: asset.name, bursts } });
    onStart();
  });

  if (recording) {
    return (
      <Notice icon="play" text={`Replaying ${recording.name} in a loop.`}>
        <Button
          variant="secondary"
          icon="stop"
          label="Stop the replay"
          onPress={() => receiver.set({ recording: null })}
          className="grow"
        />
      </Notice>
    );
  }
  return (
    <>
      <Button variant="secondary" icon="document-text" label="Replay a log file" onPress={pick.run} />
      {unplayable !== null && <Notice tone="danger" text={`${unplayable} has no NMEA GGA sentence.`} />}
    </>
  );
}
