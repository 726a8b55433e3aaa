"""Command-line arguments shared by the training commands."""

import argparse
from pathlib import Path

# The `noncommercial` tier is for evaluation only, so it is not a valid choice.
TRAINABLE_LICENCE_TIERS = ("open", "unstated")


def create_argument_parser(description: str | None) -> argparse.ArgumentParser:
    """Return a parser for `dataset_directory`, `output_directory`, `licence_tiers` and `seed`."""
    parser = argparse.ArgumentParser(description=description)
    parser.add_argument(
        "--dataset-directory", type=Path, required=True, help="directory of the training data"
    )
    parser.add_argument(
        "--output-directory",
        type=Path,
        required=True,
        help="directory for checkpoints and exported models",
    )
    parser.add_argument(
        "--licence-tiers",
        nargs="+",
        choices=TRAINABLE_LICENCE_TIERS,
        default=list(TRAINABLE_LICENCE_TIERS),
        help="licence tiers of the rows to train on (default: %(default)s)",
    )
    parser.add_argument("--seed", type=int, default=0, help="random seed (default: %(default)s)")
    return parser


def add_backbone_argument(parser: argparse.ArgumentParser) -> None:
    """Add `backbone_path` to `parser`."""
    parser.add_argument(
        "--backbone-path", type=Path, required=True, help="EfficientNet-Lite0 weights, as .npz"
    )
