/** The index of the first of these marks, sorted by `key`, that lies beyond `value`. */
export const firstBeyond = <Key extends string>(
  marks: readonly Record<NoInfer<Key>, number>[],
  key: Key,
  value: number,
) => {
  let low = 0;
  let high = marks.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (marks[middle][key] > value) high = middle;
    else low = middle + 1;
  }
  return low;
};
