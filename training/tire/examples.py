"""Labelled photos from the tire dataset, the paint dataset and the renderer."""

import math
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from enum import IntEnum
from pathlib import Path

import cv2
import numpy as np
import pandas as pd
from numpy.typing import NDArray

from training.paint.dataset import read_annotations, select_images
from training.tire.normalization import PHOTO_SIZE_PX
from training.tire.rendering.ground import render_blank_wall, render_ground
from training.tire.rendering.tread import render_tread

FOLD_COUNT = 4
NO_FOLD = -1
UNKNOWN_DEPTH_RANGE_MM = (-math.inf, math.inf)
DEPTH_RANGE_MM_BY_WEAR_CLASS = {
    "new": (6.0, math.inf),
    "good": (4.5, math.inf),
    "worn": (1.0, 4.0),
    "bald": (-math.inf, 1.2),
}
# In some photo sessions every reading is below `LOW_READING_MAX_MM`, and treads that look alike
# read `LOW_READING_SCALE` times as deep as in the other sessions. Training rescales these readings,
# so that one appearance has one depth, and learns separately which photos resemble those sessions.
LOW_READING_MAX_MM = 4.3
LOW_READING_SCALE = 0.55
RENDER_SIZE_PX = 336
# The fraction of the tread's width that a render spans: from a close-up to a wide view.
RENDERED_VIEW_FRACTION_RANGE = (0.5, 1.9)
RENDERED_TREAD_COUNT = 1200
RENDERED_GROUND_COUNT = 200
RENDERED_PAVING_COUNT = 250
RENDERED_WALL_COUNT = 120


class Category(IntEnum):
    """A stratum of the training data."""

    NORMALIZED_TREAD = 0
    RAW_TREAD = 1
    RENDERED_TREAD = 2
    SIDEWALL = 3
    OTHER_SURFACE = 4
    # Only the linear probe trains on these: paving and blank walls, which resemble worn treads.
    HARD_NEGATIVE = 5
    # The few raw photos of car treads, often oblique. A stratum of their own oversamples them.
    WEB_TREAD = 6


TREAD_CATEGORIES = (
    Category.NORMALIZED_TREAD,
    Category.RAW_TREAD,
    Category.RENDERED_TREAD,
    Category.WEB_TREAD,
)


@dataclass(frozen=True)
class Example:
    """A grayscale photo. `depth_range_mm` bounds its mean depth; NaN marks an unknown value."""

    photo: NDArray[np.uint8]
    category: Category
    fold: int = NO_FOLD
    depth_range_mm: tuple[float, float] = UNKNOWN_DEPTH_RANGE_MM
    zone_offsets_mm: Sequence[float] = (0.0, 0.0, 0.0)
    measured_min_mm: float = math.nan
    is_low_reading: bool = False
    is_blurred: bool = False


def read_photo(path: Path) -> NDArray[np.uint8]:
    """Return the photo at `path` in grayscale."""
    return cv2.imdecode(np.fromfile(path, np.uint8), cv2.IMREAD_GRAYSCALE)


def get_tread_category(source: str, is_normalized: bool) -> Category:
    """Return the stratum of a tread photo from the manifest's `source`."""
    if is_normalized:
        return Category.NORMALIZED_TREAD
    return Category.WEB_TREAD if source.startswith("web_") else Category.RAW_TREAD


def load_tire_examples(dataset_directory: Path, licence_tiers: Sequence[str]) -> Iterator[Example]:
    """Yield the rows of `manifest.csv`. Their inner side is unknown, so zone offsets stay 0."""
    manifest = pd.read_csv(dataset_directory / "manifest.csv")
    manifest["min_mm"] = manifest[["depth_mm", "inner_mm", "center_mm", "outer_mm"]].min(axis=1)
    manifest["group_max_mm"] = manifest.groupby("group_id").depth_mm.transform("max")
    for row in manifest[manifest.licence_tier.isin(licence_tiers)].itertuples():
        photo = read_photo(dataset_directory / row.file)
        if row.view != "tread":
            yield Example(photo, Category.SIDEWALL, row.fold)
            continue
        category = get_tread_category(row.source, row.normalized)
        if math.isnan(row.depth_mm):
            range_mm = DEPTH_RANGE_MM_BY_WEAR_CLASS.get(row.wear_class, UNKNOWN_DEPTH_RANGE_MM)
            yield Example(photo, category, row.fold, range_mm)
            continue
        is_low_reading = row.group_max_mm < LOW_READING_MAX_MM
        depth_mm = row.depth_mm / LOW_READING_SCALE if is_low_reading else row.depth_mm
        yield Example(
            photo,
            category,
            row.fold,
            depth_range_mm=(depth_mm, depth_mm),
            measured_min_mm=row.min_mm,
            is_low_reading=is_low_reading,
        )


def load_paint_examples(paint_directory: Path, licence_tiers: Sequence[str]) -> Iterator[Example]:
    """Yield the training split of the paint dataset as photos without a tread."""
    for image in select_images(read_annotations(paint_directory), "train", licence_tiers):
        yield Example(read_photo(paint_directory / image["file_name"]), Category.OTHER_SURFACE)


def draw_zone_depths(rng: np.random.Generator) -> list[float]:
    """Return left, center and right depths in mm: even, one-sided, center or edge wear."""
    slope_mm = rng.uniform(-2.6, 2.6) if rng.random() < 0.5 else rng.normal(0, 0.15)
    crown_mm = rng.uniform(-3, 3) if rng.random() < 0.25 else rng.normal(0.2, 0.2)
    offsets_mm = slope_mm * np.array([-1, 0, 1]) + crown_mm * np.array([-1, 2, -1]) / 3
    return [float(depth_mm) for depth_mm in np.clip(rng.uniform(0.2, 8) + offsets_mm, 0, 8.4)]


def render_examples(rng: np.random.Generator) -> Iterator[Example]:
    """Yield rendered treads with exact zone depths, then rendered ground, paving and walls."""
    for _ in range(RENDERED_TREAD_COUNT):
        depths_mm = draw_zone_depths(rng)
        mean_mm = float(np.mean(depths_mm))
        view_fraction = rng.uniform(*RENDERED_VIEW_FRACTION_RANGE)
        yield Example(
            render_tread(rng, depths_mm, RENDER_SIZE_PX, RENDER_SIZE_PX, view_fraction),
            Category.RENDERED_TREAD,
            depth_range_mm=(mean_mm, mean_mm),
            zone_offsets_mm=[depth_mm - mean_mm for depth_mm in depths_mm],
        )
    for _ in range(RENDERED_GROUND_COUNT):
        yield Example(render_ground(rng, RENDER_SIZE_PX, RENDER_SIZE_PX), Category.OTHER_SURFACE)
    for _ in range(RENDERED_PAVING_COUNT):
        photo = render_ground(rng, PHOTO_SIZE_PX, PHOTO_SIZE_PX, paving_probability=1)
        yield Example(photo, Category.HARD_NEGATIVE)
    for _ in range(RENDERED_WALL_COUNT):
        yield Example(render_blank_wall(rng, PHOTO_SIZE_PX), Category.HARD_NEGATIVE)
