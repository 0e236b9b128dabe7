import { useTransition } from 'react';

import { useRunAction } from './Section';

export function ActionButton({
  label,
  action,
}: {
  label: string;
  action: () => unknown;
}) {
  const runAction = useRunAction();
  const [isPending, startTransition] = useTransition();
  return (
    <button
      type="button"
      disabled={isPending}
      aria-busy={isPending}
      onClick={() => startTransition(() => runAction(action))}
    >
      {label}
    </button>
  );
}
