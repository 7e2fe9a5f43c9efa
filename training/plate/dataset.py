"""FoodSeg103 photos (`ID.webp`) and class-index masks (`ID.png`): the split and augmentation."""

import math
import random
from pathlib import Path

import numpy as np
from PIL import Image, ImageEnhance

CLASS_COUNT = 104
VIEW_SIZE = 256
VIEW_MASK_SIZE = VIEW_SIZE // 4
TUNING_INTERVAL = 12


def split_photos(directory: Path) -> tuple[list[Path], list[Path]]:
    """Return the training paths and the tuning paths, which are every twelfth photo."""
    paths = sorted(directory.glob("*.webp"))
    training_paths = [path for index, path in enumerate(paths) if index % TUNING_INTERVAL]
    return training_paths, paths[::TUNING_INTERVAL]


def read_example(path: Path) -> tuple[Image.Image, Image.Image]:
    """Return the photo at `path` and its mask."""
    return Image.open(path).convert("RGB"), Image.open(path.with_suffix(".png"))


def create_view(path: Path, generator: random.Random) -> tuple[np.ndarray, np.ndarray]:
    """Return a randomly cropped, flipped and colour-jittered photo with its mask."""
    side = generator.uniform(0.62, 1.0)
    aspect = math.exp(generator.uniform(-0.15, 0.15))
    width, height = min(1.0, side * aspect), min(1.0, side / aspect)
    left, top = generator.uniform(0, 1 - width), generator.uniform(0, 1 - height)
    box = np.array([left, top, left + width, top + height])

    photo, mask = read_example(path)
    photo = photo.resize((VIEW_SIZE,) * 2, Image.Resampling.BICUBIC, tuple(box * photo.width))
    mask = mask.resize((VIEW_MASK_SIZE,) * 2, Image.Resampling.NEAREST, tuple(box * mask.width))
    for transposition, probability in (
        (Image.Transpose.ROTATE_90, 0.2),
        (Image.Transpose.FLIP_LEFT_RIGHT, 0.5),
    ):
        if generator.random() < probability:
            photo, mask = photo.transpose(transposition), mask.transpose(transposition)
    for enhancer in (ImageEnhance.Brightness, ImageEnhance.Contrast, ImageEnhance.Color):
        photo = enhancer(photo).enhance(generator.uniform(0.8, 1.2))
    return np.asarray(photo), np.asarray(mask)
