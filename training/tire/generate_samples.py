"""Render the sample photos that the development camera and the tests use."""

import argparse
from pathlib import Path

import cv2
import numpy as np
from numpy.typing import NDArray

from training.tire.rendering.ground import render_ground
from training.tire.rendering.tread import render_tread

WIDTH_PX = 900
HEIGHT_PX = 1200
VIEW_FRACTION = 1.0
MAX_FILE_SIZE_BYTES = 145_000
# Each seed selects a pattern, a camera and a light. The depths run from left to right.
SEED_AND_DEPTHS_MM_BY_NAME = {
    "good": (108, (7.4, 7.6, 7.4)),
    "fair": (117, (3.7, 3.7, 3.7)),
    "worn": (123, (2.6, 2.8, 2.6)),
    "bald": (138, (0.7, 0.9, 0.7)),
    "left-worn": (100, (1.4, 4.2, 6.4)),
}
GROUND_SEED = 6
# Gamma of the blue, green and red channels: rubber under a sky is slightly blue.
CHANNEL_GAMMAS = np.array([0.86, 0.89, 0.91])


def write_sample(path: Path, photo: NDArray[np.uint8]) -> None:
    """Tint the grayscale `photo` and write it at the best JPEG quality that fits the size limit."""
    tinted = np.rint(255 * (photo[..., None] / 255) ** CHANNEL_GAMMAS).astype(np.uint8)
    encodings = (
        cv2.imencode(
            ".jpg", tinted, [cv2.IMWRITE_JPEG_QUALITY, quality, cv2.IMWRITE_JPEG_OPTIMIZE, 1]
        )[1]
        for quality in range(90, 0, -2)
    )
    path.write_bytes(next(jpeg for jpeg in encodings if len(jpeg) <= MAX_FILE_SIZE_BYTES))


def generate_samples(output_directory: Path) -> None:
    """Write one JPEG per wear state, and one without a tread, to `output_directory`."""
    for name, (seed, depths_mm) in SEED_AND_DEPTHS_MM_BY_NAME.items():
        rng = np.random.default_rng(seed)
        photo = render_tread(rng, depths_mm, WIDTH_PX, HEIGHT_PX, VIEW_FRACTION)
        write_sample(output_directory / f"{name}.jpg", photo)
    ground = render_ground(np.random.default_rng(GROUND_SEED), WIDTH_PX, HEIGHT_PX)
    write_sample(output_directory / "no-tread.jpg", ground)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--output-directory", type=Path, default=Path("dev/samples/tire"))
    generate_samples(parser.parse_args().output_directory)
