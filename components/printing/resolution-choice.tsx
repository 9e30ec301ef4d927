import type { ReactNode } from 'react';
import { Segmented } from '@/components/choices';
import { THERMAL_DPIS, type ThermalDpi } from '@/lib/printing/labels/settings';

const OPTIONS = THERMAL_DPIS.map((dpi) => ({ value: dpi, label: `${dpi} dpi` }));

export function ResolutionChoice(props: { value: ThermalDpi; onChange: (dpi: ThermalDpi) => void }): ReactNode {
  return (
    <Segmented
      label="Printer resolution"
      hint="It is on the printer’s rating plate. Most are 203."
      options={OPTIONS}
      {...props}
    />
  );
}
