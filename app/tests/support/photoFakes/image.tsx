// expo-image. The view keeps its props, so a test can read which file it shows.
import { View } from "react-native";
import { native } from "../process";
import { decode, SharedObject } from "./bitmaps";

export function Image(props) {
  return <View {...props} />;
}

Image.loadAsync = (uri, bounds) =>
  native(async () => {
    const pixels = await decode(uri, bounds);
    return Object.assign(new SharedObject(), { pixels, isAnimated: false });
  });
Image.clearMemoryCache = jest.fn(() => native(() => true));
Image.clearDiskCache = jest.fn(() => native(() => true));
