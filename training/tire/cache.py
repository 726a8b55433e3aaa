"""The directory of cached views and checkpoints, named after everything that determines them."""

import argparse
import hashlib
from pathlib import Path

PACKAGE_DIRECTORY = Path(__file__).parent
# These modules run after the last checkpoint, so changing them requires no new training.
POST_TRAINING_MODULE_NAMES = ("calibration", "export", "generate_samples", "inference", "probe")
KEY_LENGTH = 16


def list_input_files(arguments: argparse.Namespace) -> list[Path]:
    """Return the source files, label files and initial weights that training reads."""
    source_paths = sorted(PACKAGE_DIRECTORY.rglob("*.py"))
    return [
        *(path for path in source_paths if path.stem not in POST_TRAINING_MODULE_NAMES),
        PACKAGE_DIRECTORY.parent / "common" / "backbone.py",
        PACKAGE_DIRECTORY.parent / "common" / "convolution.py",
        arguments.dataset_directory / "manifest.csv",
        *sorted(arguments.paint_directory.glob("*.json")),
        arguments.backbone_path,
    ]


def create_cache_directory(arguments: argparse.Namespace) -> Path:
    """Return a subdirectory of `output_directory` for these files, `licence_tiers` and `seed`."""
    digest = hashlib.sha256(repr((sorted(arguments.licence_tiers), arguments.seed)).encode())
    for path in list_input_files(arguments):
        digest.update(path.read_bytes())
    directory: Path = arguments.output_directory / f"cache-{digest.hexdigest()[:KEY_LENGTH]}"
    directory.mkdir(parents=True, exist_ok=True)
    return directory
