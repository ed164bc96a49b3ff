import { useSearchParams } from 'react-router';

export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
}

/**
 * Keeps a selection in the URL, so that it survives going back and reloading.
 * The first choice is the default. The result is the props of `Tabs`.
 */
export function useUrlChoice<Value extends string>(
  parameterName: string,
  choices: readonly [Choice<Value>, ...Choice<Value>[]],
) {
  const [searchParams, setSearchParams] = useSearchParams();
  const urlValue = searchParams.get(parameterName);
  const { value } =
    choices.find(choice => choice.value === urlValue) ?? choices[0];

  function setValue(newValue: Value) {
    setSearchParams(
      { ...Object.fromEntries(searchParams), [parameterName]: newValue },
      { replace: true },
    );
  }

  return { choices, value, onChange: setValue };
}
