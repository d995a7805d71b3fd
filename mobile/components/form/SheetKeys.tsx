export interface SheetKeysProps {
  onSubmit: () => unknown;
}

/** A phone has no keys to listen for. */
export function SheetKeys(_props: SheetKeysProps): null {
  return null;
}
