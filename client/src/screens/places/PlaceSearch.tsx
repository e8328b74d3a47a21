import { useAtom } from "jotai";
import type { ComponentProps } from "react";
import SearchBox from "@/ui/components/SearchBox";
import { filtersAtom } from "./filters";

type Props = Pick<
  ComponentProps<typeof SearchBox>,
  "placeholder" | "style" | "boxStyle"
>;

export default function PlaceSearch(props: Props) {
  const [{ query }, setFilters] = useAtom(filtersAtom);
  return (
    <SearchBox
      label="Search places"
      value={query}
      onChangeText={text => setFilters(now => ({ ...now, query: text }))}
      {...props}
    />
  );
}
