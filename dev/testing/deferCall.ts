/** Makes the next call of `target[methodName]` wait until the returned function is called. */
export function deferNextCall<MethodName extends string>(
  target: Record<NoInfer<MethodName>, (...args: never[]) => Promise<unknown>>,
  methodName: MethodName,
): () => void {
  const method = target[methodName];
  let resolveGate: () => void;
  const gate = new Promise<void>((resolve) => (resolveGate = resolve));
  target[methodName] = async (...args) => {
    target[methodName] = method;
    await gate;
    return method.apply(target, args);
  };
  return () => resolveGate();
}
