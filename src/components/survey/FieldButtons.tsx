import type { ReactNode } from 'react';
import type { Capture } from '@/src/hooks/rtk/useCapture';
import { useIsNarrow } from '@/src/hooks/survey/useIsNarrow';
import { Button, type ButtonProps } from '../ui/Button';

interface CaptureButtonProps {
  label: string;
  capture: Capture;
  disabled?: boolean;
}

/** A field screen's main action. It takes most of the footer's spare width. */
export function CaptureButton({ label, capture, disabled }: CaptureButtonProps): ReactNode {
  return (
    <Button
      icon="radio-button-on"
      label={label}
      disabled={capture.disabled || disabled}
      onPress={capture.start}
      className="grow-[6]"
    />
  );
}

/** Stands beside Capture, and gives up its icon where three buttons would not share a row. */
export function SideButton({ icon, ...button }: ButtonProps): ReactNode {
  return <Button {...button} variant="secondary" icon={useIsNarrow() ? undefined : icon} className="grow" />;
}
