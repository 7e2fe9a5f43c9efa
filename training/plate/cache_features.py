"""Run the frozen trunk over augmented views once, so that epochs only pay for the tail."""

import argparse
import itertools
import random
from pathlib import Path

import numpy as np
import torch
from numpy.lib.format import open_memmap

from plate.backbone import TRUNK_CHANNEL_COUNT, load_backbone
from plate.dataset import VIEW_MASK_SIZE, VIEW_SIZE, create_view, split_photos

BATCH_SIZE = 2


@torch.inference_mode()
def cache_view(photo_directory: Path, work_directory: Path, seed: int) -> None:
    """Write `features-SEED.npy` and `masks-SEED.npy`, with one view of each training photo."""
    trunk = load_backbone(work_directory).trunk.to(memory_format=torch.channels_last)
    paths, _ = split_photos(photo_directory)
    generator = random.Random(seed)
    shape = (len(paths), VIEW_SIZE // 16, VIEW_SIZE // 16, TRUNK_CHANNEL_COUNT)
    features = open_memmap(work_directory / f"features-{seed}.npy", "w+", np.float16, shape)
    masks = np.empty((len(paths), VIEW_MASK_SIZE, VIEW_MASK_SIZE), np.uint8)
    for batch in itertools.batched(range(len(paths)), BATCH_SIZE):
        indices = list(batch)
        views = [create_view(paths[index], generator) for index in indices]
        pixels = torch.from_numpy(np.stack([photo for photo, _ in views]))
        features[indices] = trunk(pixels.permute(0, 3, 1, 2).float()).permute(0, 2, 3, 1).numpy()
        masks[indices] = [mask for _, mask in views]
    np.save(work_directory / f"masks-{seed}.npy", masks)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("photo_directory", type=Path)
    parser.add_argument("work_directory", type=Path)
    parser.add_argument("--seeds", type=int, nargs="+", default=range(8))
    arguments = parser.parse_args()
    arguments.work_directory.mkdir(parents=True, exist_ok=True)
    for seed in arguments.seeds:
        cache_view(arguments.photo_directory, arguments.work_directory, seed)
        print(f"Cached the view with seed {seed}", flush=True)


if __name__ == "__main__":
    main()
