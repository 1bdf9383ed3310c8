import { LIMITS } from '@fillway/core';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { ValidationError } from '../errors';

// Only JPEG and PNG reach libvips, whose other decoders, such as SVG, accept input that is unbounded in cost.
const FILE_SIGNATURES = [Buffer.from('ffd8ff', 'hex'), Buffer.from('89504e47', 'hex')];

// Decoding a photo at the pixel limit can take hundreds of megabytes.
const limitConcurrency = pLimit(1);

// No photo is decoded twice.
sharp.cache(false);

function encodeJpeg(upload: Buffer): Promise<Buffer> {
  return sharp(upload, { limitInputPixels: LIMITS.photoPixelCount, failOn: 'error', autoOrient: true })
    .resize(LIMITS.photoSidePx, LIMITS.photoSidePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}

function createPhotoError(photoIndex: number, cause: string): ValidationError {
  const field = `photos.${photoIndex}`;
  const expectation = `Expected a JPEG or PNG image of at most ${LIMITS.photoPixelCount / 1_000_000} megapixels`;
  return new ValidationError(`Invalid ${field}: ${expectation} (${cause})`, { field });
}

/** Re-encodes `upload` as an upright JPEG, which drops all metadata, including the camera's position. */
export async function sanitizePhoto(upload: Buffer, photoIndex: number): Promise<Buffer> {
  if (!FILE_SIGNATURES.some((signature) => signature.equals(upload.subarray(0, signature.length)))) {
    throw createPhotoError(photoIndex, 'unsupported file format');
  }
  try {
    return await limitConcurrency(encodeJpeg, upload);
  } catch (error) {
    throw createPhotoError(photoIndex, (error as Error).message);
  }
}
