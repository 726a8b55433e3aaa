"""Two-dimensional float fields: coordinates, noise and filters."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

Field = NDArray[np.floating]


@dataclass(frozen=True)
class Grid:
    """A pixel grid on a surface, with its origin at the center."""

    width_px: int
    height_px: int
    px_per_mm: float

    @property
    def x_mm(self) -> Field:
        """Column coordinates, of shape (1, width_px)."""
        columns = np.arange(self.width_px, dtype=np.float32)[None, :]
        return (columns - self.width_px / 2) / self.px_per_mm

    @property
    def y_mm(self) -> Field:
        """Row coordinates, of shape (height_px, 1)."""
        rows = np.arange(self.height_px, dtype=np.float32)[:, None]
        return (rows - self.height_px / 2) / self.px_per_mm


def create_noise(
    rng: np.random.Generator, grid: Grid, scale_mm: float, vertical_stretch: float = 1.0
) -> Field:
    """Return smooth noise of about unit variance whose features are `scale_mm` wide."""
    scale_px = max(scale_mm * grid.px_per_mm, 1.0)
    row_count = int(grid.height_px / scale_px / vertical_stretch) + 2
    column_count = int(grid.width_px / scale_px) + 2
    # A child generator keeps the later draws from `rng` independent of the resolution.
    values = rng.spawn(1)[0].standard_normal((row_count, column_count), dtype=np.float32)
    return cv2.resize(values, (grid.width_px, grid.height_px), interpolation=cv2.INTER_CUBIC)


def create_fractal_noise(
    rng: np.random.Generator, grid: Grid, scale_mm: float, vertical_stretch: float = 1.0
) -> Field:
    """Return four octaves of noise, the coarsest of which is `scale_mm` wide."""
    noise = 0.7 * create_noise(rng, grid, scale_mm, vertical_stretch)
    for octave in range(1, 4):
        noise += 0.7 ** (octave + 1) * create_noise(rng, grid, scale_mm / 3**octave)
    return noise


def blur_field(field: Field, sigma_px: float) -> Field:
    """Apply a Gaussian blur of `sigma_px` to `field`."""
    return cv2.GaussianBlur(field, (0, 0), sigma_px)


def sample_field(field: Field, grid: Grid, x_mm: Field, y_mm: Field) -> Field:
    """Interpolate `field`, which lies on `grid`, at the coordinates `x_mm` and `y_mm`."""
    columns, rows = np.broadcast_arrays(
        x_mm * grid.px_per_mm + grid.width_px / 2, y_mm * grid.px_per_mm + grid.height_px / 2
    )
    return cv2.remap(
        field,
        np.ascontiguousarray(columns, np.float32),
        np.ascontiguousarray(rows, np.float32),
        cv2.INTER_LINEAR,
        borderMode=cv2.BORDER_REFLECT,
    )


def compute_periodic_distance(position: Field, period: float) -> Field:
    """Return the distance from `position` to the nearest multiple of `period`."""
    return np.abs(position - period * np.rint(position / period))
