/** Caches `compute` for each input object, so that a selector returns a stable reference. */
export function memoizeByIdentity<Input extends object, Output extends object>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const outputs = new WeakMap<Input, Output>();
  return (input) => {
    const output = outputs.get(input) ?? compute(input);
    outputs.set(input, output);
    return output;
  };
}
