"""Places simulated defects on the painted panels of a photo."""

from dataclasses import dataclass, replace

import cv2
import numpy as np
from numpy.random import Generator

from training.paint.augmentation import draw_log_uniform
from training.paint.dataset import Damage, Photo
from training.paint.defects import DrawDefect, draw_chips, draw_fading, draw_peeling, draw_scratch

MASK_STRIDE = 4
MAX_PAINT_GRADIENT = 22
MAX_PAINT_COLOR_DISTANCE = 20
# Shading changes lightness far more than chroma.
LAB_WEIGHTS = np.array([0.3, 1, 1], np.float32)
MIN_DEFECT_SIDE = 10


@dataclass(frozen=True)
class Defect:
    kind: str
    draw: DrawDefect
    # Bounds of the patch's mean side, in fractions of the photo.
    side_range: tuple[float, float]
    # The least fraction of the patch that is paint. The rest hides the defect.
    min_paint_coverage: float


DEFECTS = {
    "scratch": Defect("scratch", draw_scratch, (0.14, 0.55), 0.85),
    "chips": Defect("chip", draw_chips, (0.06, 0.36), 0.95),
    "fading": Defect("aging", draw_fading, (0.3, 0.9), 0.7),
    "peeling": Defect("aging", draw_peeling, (0.24, 0.8), 0.75),
}


def find_paint_mask(pixels: np.ndarray, excluded_damages: list[Damage]) -> np.ndarray:
    """Returns 1 where `pixels` are smooth and of their main color, at `MASK_STRIDE`."""
    scale = 1 / MASK_STRIDE
    thumbnail = cv2.resize(pixels, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
    lab = cv2.cvtColor(thumbnail, cv2.COLOR_RGB2Lab)
    gradient = cv2.morphologyEx(lab[..., 0], cv2.MORPH_GRADIENT, np.ones((3, 3)))
    is_paint = gradient < MAX_PAINT_GRADIENT
    margin = len(lab) // 5
    center = np.s_[margin:-margin, margin:-margin]
    if not is_paint[center].any():
        return np.zeros(is_paint.shape, np.float32)
    paint_color = np.median(lab[center][is_paint[center]], axis=0)
    color_distance = np.linalg.norm((lab - paint_color) * LAB_WEIGHTS, axis=2)
    is_paint &= color_distance < MAX_PAINT_COLOR_DISTANCE
    mask = cv2.medianBlur(is_paint.astype(np.float32), 5)
    for damage in excluded_damages:
        left, top, right, bottom = (damage.box / MASK_STRIDE).astype(int)
        mask[top : bottom + 1, left : right + 1] = 0
    return cv2.blur(mask, (3, 3))


def choose_patch(mask: np.ndarray, defect: Defect, rng: Generator) -> np.ndarray | None:
    """Returns the pixel box of a random patch of `mask` that fits `defect`, if there is one."""
    sums = cv2.integral(mask)
    for _ in range(6):
        side = draw_log_uniform(rng, *defect.side_range) * len(mask)
        stretch = draw_log_uniform(rng, 0.7, 1.8)
        width, height = np.clip([side * stretch, side / stretch], 3, len(mask) - 1).astype(int)
        row_sums = sums[height:] - sums[:-height]
        coverage = (row_sums[:, width:] - row_sums[:, :-width]) / (width * height)
        origins = np.argwhere(coverage >= defect.min_paint_coverage)
        if len(origins) > 0:
            top, left = rng.choice(origins)
            return np.array([left, top, left + width, top + height]) * MASK_STRIDE
    return None


def composite_defect(photo: Photo, defect: Defect, rng: Generator) -> Photo | None:
    """Returns the square `photo` with `defect` and its box added, or None if no panel fits it."""
    mask = find_paint_mask(photo.pixels, photo.damages)
    patch_box = choose_patch(mask, defect, rng)
    if patch_box is None:
        return None
    left, top, right, bottom = patch_box
    patch = photo.pixels[top:bottom, left:right].astype(np.float32)
    patch_mask = cv2.resize(mask, photo.pixels.shape[:2])[top:bottom, left:right]
    alpha = defect.draw(patch, rng) * patch_mask
    mask_points = cv2.findNonZero((alpha > 0.3).astype(np.uint8))
    x, y, width, height = cv2.boundingRect(mask_points)
    if max(width, height) < MIN_DEFECT_SIDE:
        return None

    pixels = photo.pixels.copy()
    original = pixels[top:bottom, left:right]
    # Lens blur keeps the defect from being sharper than any real one.
    change = cv2.GaussianBlur(patch - original, (3, 3), rng.uniform(0.3, 0.75))
    original[:] = (original + change * patch_mask[..., None]).clip(0, 255)
    box = np.array([left + x, top + y, left + x + width, top + y + height], np.float32)
    # Without an outline, the mask head would learn nothing of a kind that is mostly simulated.
    outline = cv2.convexHull(mask_points)[:, 0] + np.array([left, top], np.float32)
    damage = Damage(defect.kind, box, [outline])
    return replace(photo, pixels=pixels, damages=[*photo.damages, damage])
