import { useRemembered } from '@/lib/live/device-memory';
import { DEFAULT_LABEL_SETTINGS, labelSettings, type LabelSettings } from '@/lib/printing/labels/settings';

const remembered = labelSettings.nullable();

interface RememberedSettings {
  settings: LabelSettings;
  /** False until someone has set the size on this device. */
  chosen: boolean;
  change: (changes: Partial<LabelSettings>) => void;
}

export function useLabelSettings(): RememberedSettings {
  const [saved, save] = useRemembered('label-settings', remembered, null);
  const settings = saved ?? DEFAULT_LABEL_SETTINGS;
  return { settings, chosen: saved !== null, change: (changes) => save({ ...settings, ...changes }) };
}
