"""Keys that tie a cached result to everything that it was computed from."""

import hashlib
from collections.abc import Iterable
from pathlib import Path

KEY_LENGTH = 16


def compute_cache_key(paths: Iterable[Path], *parameters: object) -> str:
    """Return a digest of the content of `paths` and of the representation of `parameters`."""
    digest = hashlib.sha256(repr(parameters).encode())
    for path in paths:
        with path.open("rb") as file:
            digest.update(hashlib.file_digest(file, "sha256").digest())
    return digest.hexdigest()[:KEY_LENGTH]


def list_module_paths(*module_names: str) -> list[Path]:
    """Return the source files of the modules of this package that are named `module_names`."""
    return [Path(__file__).with_name(f"{name}.py") for name in module_names]
