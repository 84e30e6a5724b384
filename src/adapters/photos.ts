export type ImageFormat = 'jpeg' | 'png';

export interface Photos {
  /** Opens the gallery. Resolves to the URIs of temporary files, or to none on cancelling. */
  pickImages(maxCount: number): Promise<string[]>;
  /** Resolves to the URI of an upright temporary copy of at most 2048 px. It never enlarges. */
  resizeImage(uri: string, format: ImageFormat): Promise<string>;
}
