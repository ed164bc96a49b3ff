/**
 * The callable protocol encodes `undefined` as null. Requests and responses
 * give null no meaning, so a client removes such fields in both directions.
 */
export function omitEmptyFields<Value>(value: Value): Value {
  const json = JSON.stringify({ value }, (_, field) => field ?? undefined);
  return JSON.parse(json).value;
}
