/** Records never change in place, so what is derived from one stays true. */
export function oncePer<Item extends object, Derived>(
  derive: (item: Item) => Derived,
) {
  const known = new WeakMap<Item, Derived>();
  return (item: Item): Derived => {
    let derived = known.get(item);
    if (derived === undefined) {
      derived = derive(item);
      known.set(item, derived);
    }
    return derived;
  };
}
