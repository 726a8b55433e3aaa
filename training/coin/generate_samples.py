"""Render the sample photos that the development camera and the tests use."""

import argparse
from pathlib import Path

import cv2
import numpy as np

from training.coin.photo import render_photo
from training.coin.scene import Scene

WIDTH_PX = 900
HEIGHT_PX = 1200
SUPERSAMPLING_FACTOR = 1.5
JPEG_QUALITY = 85
# Each seed selects a pattern, a coin design and a light.
SEED_AND_SCENE_BY_NAME = {
    "deep": (14, Scene(depth_mm=6.0)),
    "worn": (11, Scene(depth_mm=2.4, azimuth_deg=-8, roll_deg=-3)),
    "steep": (3, Scene(depth_mm=6.0, elevation_deg=42)),
    "no-coin": (5, Scene(depth_mm=6.0, has_coin=False)),
}


def generate_samples(output_directory: Path) -> None:
    """Write one JPEG per entry of `SEED_AND_SCENE_BY_NAME` to `output_directory`."""
    output_directory.mkdir(parents=True, exist_ok=True)
    for name, (seed, scene) in SEED_AND_SCENE_BY_NAME.items():
        size_px = (round(SUPERSAMPLING_FACTOR * side_px) for side_px in (WIDTH_PX, HEIGHT_PX))
        photo = render_photo(np.random.default_rng(seed), scene, *size_px)
        photo = cv2.resize(photo, (WIDTH_PX, HEIGHT_PX), interpolation=cv2.INTER_AREA)
        path = output_directory / f"{name}.jpg"
        cv2.imwrite(str(path), photo, [cv2.IMWRITE_JPEG_QUALITY, JPEG_QUALITY])


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--output-directory", type=Path, default=Path("dev/samples/coin"))
    generate_samples(parser.parse_args().output_directory)
