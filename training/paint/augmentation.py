"""Random changes of framing, color and image quality."""

from dataclasses import replace
from string import ascii_letters, digits

import cv2
import numpy as np
from numpy.random import Generator

from training.paint.dataset import Damage, Photo

# A box that keeps less of its area inside the crop is ignored by the loss.
MIN_VISIBLE_FRACTION = 0.3
# Upright, sideways, upside down and sideways: an imported photo may lack its orientation tag.
ORIENTATION_PROBABILITIES = (0.64, 0.16, 0.04, 0.16)
LUMA_WEIGHTS = np.array([0.299, 0.587, 0.114], np.float32)


def draw_log_uniform(rng: Generator, low: float, high: float) -> float:
    return float(np.exp(rng.uniform(np.log(low), np.log(high))))


def transform_damage(damage: Damage, matrix: np.ndarray, size: int) -> Damage | None:
    """Maps `damage` by the affine `matrix`; returns None if it leaves the `size` px square."""
    polygons = [polygon @ matrix[:, :2].T + matrix[:, 2] for polygon in damage.polygons]
    if polygons:
        vertices = np.concatenate(polygons)
        full_box = np.concatenate([vertices.min(axis=0), vertices.max(axis=0)])
    else:
        # The inscribed ellipse is transformed, because rotated corners overstate the extent.
        center = matrix @ np.append((damage.box[:2] + damage.box[2:]) / 2, 1)
        radii = np.linalg.norm(matrix[:, :2] * (damage.box[2:] - damage.box[:2]) / 2, axis=1)
        full_box = np.concatenate([center - radii, center + radii])
    box = full_box.clip(0, size)
    visible_area = np.prod(box[2:] - box[:2])
    if visible_area <= 0:
        return None
    is_recognizable = visible_area >= MIN_VISIBLE_FRACTION * np.prod(full_box[2:] - full_box[:2])
    return Damage(damage.kind if is_recognizable else "other_damage", box, polygons)


def crop_photo(photo: Photo, center: np.ndarray, extent: float, size: int, rng: Generator) -> Photo:
    """Returns a randomly stretched, rotated and mirrored `size` px square around `center`.

    `center` (x, y) and `extent` are fractions of the photo. The photo is first stretched to a
    square, as in the app, so that no padding reveals its aspect ratio.
    """
    height, width = photo.pixels.shape[:2]
    stretch = draw_log_uniform(rng, 0.82, 1.22)
    extents = extent * np.array([stretch, 1 / stretch])
    slack = np.abs(1 - extents) / 2
    scaled_size = np.round(size / extents).astype(int)
    scale = scaled_size / (width, height)

    angle_degrees = rng.normal(0, 5) + rng.choice([0, 90, 180, 270], p=ORIENTATION_PROBABILITIES)
    linear = cv2.getRotationMatrix2D((0, 0), angle_degrees, 1)[:, :2] * [rng.choice([-1, 1]), 1]
    offset = size / 2 - linear @ (center.clip(0.5 - slack, 0.5 + slack) * scaled_size)
    matrix = np.column_stack([linear * scale, offset])

    pixels = photo.pixels
    if scale.min() < 0.8:
        pixels = cv2.GaussianBlur(pixels, (3, 3), 0.38 / scale.min())
    fill_color = rng.uniform(0, 255, 3).tolist()
    pixels = cv2.warpAffine(pixels, matrix, (size, size), borderValue=fill_color)
    damages = [transform_damage(damage, matrix, size) for damage in photo.damages]
    return replace(photo, pixels=pixels, damages=[damage for damage in damages if damage])


def vary_color(pixels: np.ndarray, rng: Generator, *, keeps_hue: bool) -> np.ndarray:
    """Randomizes saturation, white balance, exposure and, unless `keeps_hue`, channel order."""
    saturation = rng.uniform(0.5, 1.4)
    matrix = saturation * np.eye(3) + (1 - saturation) * LUMA_WEIGHTS
    if not keeps_hue and rng.random() < 0.3:
        matrix = rng.permutation(matrix)
    pixels = cv2.transform(pixels, matrix * rng.uniform(0.93, 1.07, (3, 1)))
    levels = np.linspace(0, 1, 256) ** draw_log_uniform(rng, 0.7, 1.45)
    levels = levels * rng.uniform(0.75, 1.2) + rng.uniform(-0.06, 0.08)
    return cv2.LUT(pixels, (levels.clip(0, 1) * 255).astype(np.uint8))


def add_caption(pixels: np.ndarray, rng: Generator) -> None:
    """Draws lettering like a badge, date stamp or camera watermark into `pixels`."""
    text = "".join(rng.choice(list(ascii_letters + digits + "./  "), rng.integers(3, 14)))
    origin = (rng.uniform((0, 0.05), (0.8, 1)) * len(pixels)).astype(int).tolist()
    color = (rng.choice([30, 200, 255]) + rng.normal(0, 25, 3)).tolist()
    font, thickness = int(rng.integers(5)), int(rng.integers(1, 3))
    cv2.putText(pixels, text, origin, font, rng.uniform(0.22, 0.6), color, thickness, cv2.LINE_AA)


def vary_quality(pixels: np.ndarray, rng: Generator) -> np.ndarray:
    """Randomizes sharpness, noise and compression, which otherwise identify a photo's source."""
    if rng.random() < 0.5:
        blurred = cv2.GaussianBlur(pixels, (5, 5), rng.uniform(0.6, 1.3))
        # A negative weight sharpens.
        blur_weight = rng.uniform(-1, 1)
        pixels = cv2.addWeighted(pixels, 1 - blur_weight, blurred, blur_weight, 0)
    if rng.random() < 0.2:
        noise = rng.standard_normal((*pixels.shape[:2], 1), np.float32) * rng.uniform(1, 6)
        pixels = (pixels + noise).clip(0, 255).astype(np.uint8)
    if rng.random() < 0.3:
        parameters = [cv2.IMWRITE_JPEG_QUALITY, int(rng.integers(40, 95))]
        pixels = cv2.imdecode(cv2.imencode(".jpg", pixels, parameters)[1], cv2.IMREAD_COLOR)
    return pixels
