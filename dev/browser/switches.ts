// The launcher page writes these, and the stand-ins in other windows read them.

export const SWITCH_OPTIONS = {
  network: ['online', 'offline'],
  permission: ['granted', 'denied'],
  position: ['precise', 'imprecise', 'mocked', 'unavailable', 'timeout'],
  // Read when the app starts.
  push: ['off', 'on'],
} as const;

export type SwitchName = keyof typeof SWITCH_OPTIONS;
type SwitchValue<Name extends SwitchName> =
  (typeof SWITCH_OPTIONS)[Name][number];

export function getSwitch<Name extends SwitchName>(
  name: Name
): SwitchValue<Name> {
  const stored = localStorage.getItem(
    `switch.${name}`
  ) as SwitchValue<Name> | null;
  return stored ?? SWITCH_OPTIONS[name][0];
}

export function setSwitch(name: SwitchName, value: string): void {
  localStorage.setItem(`switch.${name}`, value);
}
