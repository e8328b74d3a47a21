import type Star from "lucide-react-native/icons/star";

/** Any Lucide icon. */
export type Icon = typeof Star;
