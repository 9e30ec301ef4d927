/** Sorts in place by a text key, in code-point order: the same on every device, and far quicker than a collator. */
export function sortedBy<Row>(rows: Row[], key: (row: Row) => string): Row[] {
  return rows.sort((a, b) => {
    const first = key(a);
    const second = key(b);
    return first < second ? -1 : Number(first > second);
  });
}
