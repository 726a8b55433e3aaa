"""Render guide-frame crops of random scenes, and their labels.jsonl."""

import argparse
import json
from pathlib import Path

import cv2
import numpy as np

from training.coin.photo import render_photo
from training.coin.scene import draw_scene

SIZE_PX = 640
JPEG_QUALITY = 85


def generate_renders(output_directory: Path, render_count: int, seed: int) -> None:
    """Write `render_count` JPEG files and one label line for each to `output_directory`."""
    output_directory.mkdir(parents=True, exist_ok=True)
    with (output_directory / "labels.jsonl").open("w", buffering=1) as labels:
        for index in range(render_count):
            rng = np.random.default_rng([seed, index])
            scene = draw_scene(rng)
            path = output_directory / f"{index:03}.jpg"
            photo = render_photo(rng, scene, SIZE_PX, SIZE_PX)
            cv2.imwrite(str(path), photo, [cv2.IMWRITE_JPEG_QUALITY, JPEG_QUALITY])
            label = {
                "file": path.name,
                "coin_diameter_mm": scene.diameter_mm,
                "depth_mm": scene.depth_mm,
            }
            print(json.dumps(label), file=labels)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--output-directory", type=Path, required=True)
    parser.add_argument("--render-count", type=int, default=120)
    parser.add_argument("--seed", type=int, default=0)
    generate_renders(**vars(parser.parse_args()))
