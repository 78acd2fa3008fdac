/** `work`, done once for each argument. */
export function memoised(work) {
  const known = new Map();
  return (argument) => {
    if (!known.has(argument)) known.set(argument, work(argument));
    return known.get(argument);
  };
}
