import type { ReactNode } from 'react';

import { ScanButton } from './scanner/scan-button';
import { TextField, type TextFieldProps } from './text-field';

/** A text field that can also be filled by the camera, or by a handheld scanner while it has the focus. */
export function ScanField(props: TextFieldProps): ReactNode {
  const fill = (code: string): void => props.onChangeText?.(code);
  return (
    <TextField
      autoCapitalize="none"
      scans="keep"
      trailing={<ScanButton label={`Scan ${props.label.toLowerCase()}`} onScan={fill} />}
      {...props}
    />
  );
}
