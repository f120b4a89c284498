import { useWindowDimensions, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes, space } from "@/constants/design";

/** The centred column with its gutter. On a phone held sideways it stays clear of the notch and the system's buttons. */
export function useColumnStyle(): ViewStyle {
  const { left, right } = useSafeAreaInsets();
  const clear = useWindowDimensions().width - 2 * Math.max(left, right);
  return {
    width: "100%",
    maxWidth: Math.min(sizes.column, clear),
    alignSelf: "center",
    paddingHorizontal: space.gutter,
  };
}
