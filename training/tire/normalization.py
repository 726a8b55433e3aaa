"""Contrast normalization in TensorFlow operators, shared by training and the exported graph.

The photos with measured depths are published only after a high-pass filter, min-max scaling, CLAHE
and sharpening. These functions bring a raw photo to the same appearance.
"""

import numpy as np
import tensorflow as tf
from scipy.ndimage import gaussian_filter1d

PHOTO_SIZE_PX = 448
IMAGE_SIZE_PX = PHOTO_SIZE_PX // 2

# The negative taps restore the detail that a 224 px photo loses in its round trip through 448 px.
DOWNSAMPLING_TAPS = np.array([-0.125, 0.625, 0.625, -0.125], np.float32)
HIGH_PASS_SIGMA_PX = 9.5 * IMAGE_SIZE_PX / 768
# Keeps min-max scaling from amplifying the quantization noise of a uniform photo.
MIN_CONTRAST_RANGE = 8 / 255
CLAHE_TILE_COUNT = 8
CLAHE_BIN_COUNT = 24
CLAHE_CLIP_LIMIT = 2.0


def downsample_photos(photos: tf.Tensor) -> tf.Tensor:
    """Halve the size of grayscale `photos`, of shape (batch, 448, 448, 1) and range [0, 1]."""
    kernel = np.outer(DOWNSAMPLING_TAPS, DOWNSAMPLING_TAPS)[:, :, None, None]
    padded = tf.pad(photos, [[0, 0], [1, 1], [1, 1], [0, 0]], "SYMMETRIC")
    return tf.clip_by_value(tf.nn.conv2d(padded, kernel, 2, "VALID"), 0.0, 1.0)


def apply_high_pass(images: tf.Tensor) -> tf.Tensor:
    """Subtract a Gaussian blur, computed as two matrix products, from `images`."""
    identity = np.eye(IMAGE_SIZE_PX, dtype=np.float32)
    blur_matrix = gaussian_filter1d(identity, HIGH_PASS_SIGMA_PX, axis=1, mode="mirror")
    blurred = images[..., 0]
    for _ in range(2):
        blurred = tf.transpose(tf.matmul(blurred, blur_matrix), [0, 2, 1])
    return images - blurred[..., None]


def scale_to_unit_range(images: tf.Tensor) -> tf.Tensor:
    """Map the minimum of each image to 0 and its maximum to 1."""
    minimum = tf.reduce_min(images, [1, 2], keepdims=True)
    maximum = tf.reduce_max(images, [1, 2], keepdims=True)
    contrast_range = tf.maximum(maximum - minimum, MIN_CONTRAST_RANGE)
    return 0.5 + (images - (minimum + maximum) / 2) / contrast_range


def apply_clahe(images: tf.Tensor) -> tf.Tensor:
    """Apply contrast-limited adaptive histogram equalization to `images` in [0, 1]."""
    tile_size_px = IMAGE_SIZE_PX // CLAHE_TILE_COUNT
    bin_offsets = images * CLAHE_BIN_COUNT - np.arange(CLAHE_BIN_COUNT, dtype=np.float32)
    bin_weights = tf.nn.relu(1 - tf.abs(bin_offsets - 0.5))
    histograms = tf.nn.avg_pool2d(bin_weights, tile_size_px, tile_size_px, "VALID")
    histograms = tf.minimum(histograms, CLAHE_CLIP_LIMIT / CLAHE_BIN_COUNT)
    histograms += (1 - tf.reduce_sum(histograms, -1, keepdims=True)) / CLAHE_BIN_COUNT
    pixel_histograms = tf.image.resize(histograms, [IMAGE_SIZE_PX, IMAGE_SIZE_PX])
    fractions_below_pixel = tf.clip_by_value(bin_offsets, 0.0, 1.0)
    return tf.reduce_sum(pixel_histograms * fractions_below_pixel, -1, keepdims=True)


def normalize_contrast(images: tf.Tensor) -> tf.Tensor:
    """Normalize raw grayscale `images`, of shape (batch, 224, 224, 1) and range [0, 1]."""
    return apply_clahe(scale_to_unit_range(apply_high_pass(images)))
