import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Stack } from './Layout';

const DisabledContext = createContext(false);

export function useIsFieldDisabled(): boolean {
  return useContext(DisabledContext);
}

interface FieldSetProps {
  /** Disables every input and touch target inside. */
  isDisabled: boolean;
  children: ReactNode;
}

export function FieldSet({
  isDisabled,
  children,
}: FieldSetProps): ReactElement {
  const isParentDisabled = useIsFieldDisabled();
  return (
    <DisabledContext value={isDisabled || isParentDisabled}>
      <Stack gap="md">{children}</Stack>
    </DisabledContext>
  );
}
