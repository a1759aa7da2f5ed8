import { Image } from "react-native";
import type { Device } from "..";
import { blobOf } from "./films";

export const imageSize: Device["imageSize"] = async (bytes, mime) => {
  const uri = URL.createObjectURL(blobOf(bytes, mime));
  try {
    return await new Promise((resolve, reject) =>
      Image.getSize(uri, (width, height) => resolve({ width, height }), reject),
    );
  } finally {
    URL.revokeObjectURL(uri);
  }
};
