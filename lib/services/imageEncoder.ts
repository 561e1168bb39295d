interface EncodedJpeg {
  base64: string;
  width: number;
  height: number;
}

export interface JpegOptions {
  /** The image is scaled down to this long edge, and never enlarged. */
  maxEdgePx: number;
  /** From 0 to 1. */
  quality: number;
}

export interface ImageEncoder {
  /** Always re-encodes, which converts HEIC and drops location metadata. */
  encodeJpeg(uri: string, options: JpegOptions): Promise<EncodedJpeg>;
}
