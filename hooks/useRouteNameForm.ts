import { useState } from 'react';

import { MAX_ROUTE_NAME_LENGTH, validateRouteName } from '@/domain/walks/routeName';

import { useAsyncAction } from './useAsyncAction';

const ERROR_MESSAGES = {
  empty: 'Give the route a name.',
  tooLong: `Use ${MAX_ROUTE_NAME_LENGTH} characters or fewer.`,
};

export type RouteNameForm = ReturnType<typeof useRouteNameForm>;

/** The state of a route's name field. onSave receives the trimmed name, and only a valid one. */
export function useRouteNameForm(initialName: string, onSave: (name: string) => unknown) {
  const [typedText, setText] = useState<string | null>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [saveError, setSaveError] = useState<string | null>(null);
  const { runAction: saveName, isRunning: isSaving } = useAsyncAction(
    onSave,
    'Couldn’t save this route. Try again.',
    setSaveError,
  );

  const text = typedText ?? initialName;
  const result = validateRouteName(text);
  const isNameErrorShown = !result.ok && (wasSubmitted || result.errorCode === 'tooLong');
  const errorMessage = isNameErrorShown ? ERROR_MESSAGES[result.errorCode] : saveError;

  function submitForm(): void {
    setWasSubmitted(true);
    setSaveError(null);
    if (result.ok) void saveName(result.name);
  }

  return { text, setText, errorMessage, isSaving, submitForm };
}
