import { useState } from 'react';

interface ActionButtonProps {
  label: string;
  isPrimary?: boolean;
  onPress: () => unknown;
}

/** Stays disabled until `onPress` settles, and shows its error. */
export function ActionButton({ label, isPrimary, onPress }: ActionButtonProps) {
  const [isPending, setIsPending] = useState(false);
  const [errorText, setErrorText] = useState<string | null>(null);

  async function runAction(): Promise<void> {
    setIsPending(true);
    setErrorText(null);
    try {
      await onPress();
    } catch (error) {
      setErrorText(String(error));
    }
    setIsPending(false);
  }

  return (
    <>
      <button
        className={isPrimary ? 'primary' : undefined}
        disabled={isPending}
        onClick={() => void runAction()}
      >
        {label}
      </button>
      {errorText && <p role="alert">{errorText}</p>}
    </>
  );
}
