"""Fine-tune the segmenter on cached trunk features, with a checkpoint after each epoch."""

import argparse
import time
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import torch
from torch import Tensor, nn

from plate.backbone import Trunk, load_backbone
from plate.dataset import CLASS_COUNT, read_example, split_photos
from plate.segmenter import Segmenter

BATCH_SIZE = 20
WARMUP_STEP_COUNT = 80
CROP_CELL_COUNT = 12
WHOLE_VIEW_EPOCH_COUNT = 2
PRESENCE_LOSS_WEIGHT = 5.0
CLASS_BALANCE_EXPONENT = 0.2
MASK_PIXELS_PER_CELL = 4


@dataclass(frozen=True)
class Recipe:
    """The hyperparameters of one segmenter."""

    checkpoint_name: str
    epoch_count: int
    tail_learning_rate: float
    head_learning_rate: float
    weight_decay: float = 0.05
    mix_probability: float = 0.5


# The segmenters make different errors, so their mean is more accurate than any one of them.
RECIPES = {
    "low-rate": Recipe(
        checkpoint_name="segmenter-low-rate.pt",
        epoch_count=12,
        tail_learning_rate=3e-4,
        head_learning_rate=1.5e-3,
    ),
    "regularized": Recipe(
        checkpoint_name="segmenter-regularized.pt",
        epoch_count=28,
        tail_learning_rate=4e-4,
        head_learning_rate=1.5e-3,
        weight_decay=0.15,
        mix_probability=0.7,
    ),
    "high-rate": Recipe(
        checkpoint_name="segmenter-high-rate.pt",
        epoch_count=40,
        tail_learning_rate=1.5e-3,
        head_learning_rate=2.5e-3,
    ),
}


class ViewCache:
    """The views that `cache_features` wrote, memory-mapped."""

    def __init__(self, directory: Path) -> None:
        mask_paths = sorted(directory.glob("masks-*.npy"))
        self.masks = [np.load(path, mmap_mode="r") for path in mask_paths]
        self.features = [
            np.load(path.with_name(path.name.replace("masks", "features")), mmap_mode="r")
            for path in mask_paths
        ]
        self.photo_count = len(self.masks[0])

    def read_batch(self, photo_indices: np.ndarray, epoch: int) -> tuple[Tensor, Tensor]:
        """Return features and masks. Each photo cycles through its views as `epoch` advances."""
        keys = [((index + epoch) % len(self.masks), index) for index in photo_indices]
        features = torch.from_numpy(np.stack([self.features[view][index] for view, index in keys]))
        masks = torch.from_numpy(np.stack([self.masks[view][index] for view, index in keys]))
        return features.float().permute(0, 3, 1, 2), masks.long()


def convert_to_cell_shares(masks: Tensor) -> Tensor:
    """Return the share of each cell that each class covers, as (batch, class, row, column)."""
    labels = nn.functional.pixel_unshuffle(masks[:, None], MASK_PIXELS_PER_CELL)
    shares = torch.zeros(len(masks), CLASS_COUNT, *labels.shape[2:])
    return shares.scatter_add_(1, labels, torch.full(labels.shape, 1 / labels.shape[1]))


def crop_batch(
    features: Tensor, targets: Tensor, generator: np.random.Generator
) -> tuple[Tensor, Tensor]:
    """Return a random window of `CROP_CELL_COUNT` cells a side, which halves a step's cost."""
    top, left = generator.integers(0, features.shape[2] - CROP_CELL_COUNT + 1, size=2)
    window = (..., slice(top, top + CROP_CELL_COUNT), slice(left, left + CROP_CELL_COUNT))
    return features[window].contiguous(memory_format=torch.channels_last), targets[window]


def mix_batch(
    features: Tensor, targets: Tensor, generator: np.random.Generator
) -> tuple[Tensor, Tensor]:
    """Paste a window of the next photo into each (CutMix), so that context cannot be memorized."""
    cell_count = features.shape[2]
    height, width = generator.integers(cell_count // 2, cell_count, size=2)
    top, left = generator.integers(0, [cell_count - height + 1, cell_count - width + 1])
    window = (..., slice(top, top + height), slice(left, left + width))
    features[window] = features[window].roll(1, dims=0)
    targets[window] = targets[window].roll(1, dims=0)
    return features, targets


def calculate_class_weights(masks: np.ndarray) -> Tensor:
    """Weight rare classes up, normalized so that the mean weight of a pixel is 1."""
    shares = np.bincount(masks.ravel(), minlength=CLASS_COUNT) / masks.size
    weights = np.maximum(shares, 1e-3) ** -CLASS_BALANCE_EXPONENT
    return torch.tensor(weights / (weights * shares).sum(), dtype=torch.float32)


def calculate_loss(model: Segmenter, features: Tensor, targets: Tensor, weights: Tensor) -> Tensor:
    """Return the cell cross-entropy plus the photo-level presence loss."""
    logits, presence_logits, _ = model(features)
    is_present = (targets.mean((2, 3)) > 0.005).float()
    cell_loss = nn.functional.cross_entropy(logits, targets, weight=weights)
    presence_loss = nn.functional.binary_cross_entropy_with_logits(presence_logits, is_present)
    return cell_loss + PRESENCE_LOSS_WEIGHT * presence_loss


@torch.no_grad()
def load_tuning_set(trunk: Trunk, paths: list[Path]) -> tuple[Tensor, Tensor]:
    """Return the trunk features of whole photos and the largest food class of each."""
    features, largest_classes = [], []
    for photo, mask in map(read_example, paths):
        features.append(trunk(torch.tensor(np.asarray(photo))[None].permute(0, 3, 1, 2).float()))
        areas = np.bincount(np.asarray(mask).ravel(), minlength=CLASS_COUNT)
        largest_classes.append(areas[1:].argmax() + 1)
    return torch.cat(features), torch.tensor(largest_classes)


@torch.no_grad()
def measure_top_rates(model: Segmenter, features: Tensor, expected: Tensor) -> tuple[float, float]:
    """Return how often the `expected` class is first, and among five, by predicted area."""
    model.eval()
    areas = torch.cat([model(batch)[0].softmax(1).mean((2, 3)) for batch in features.split(8)])
    matches = (areas[:, 1:].topk(5).indices + 1 == expected[:, None]).float()
    return matches[:, 0].mean().item(), matches.sum(1).mean().item()


def train_model(photo_directory: Path, work_directory: Path, recipe: Recipe) -> None:
    """Train one segmenter, resuming from its checkpoint in `work_directory`."""
    epoch_count = recipe.epoch_count
    torch.manual_seed(0)
    backbone = load_backbone(work_directory)
    cache = ViewCache(work_directory)
    tuning_set = load_tuning_set(backbone.trunk, split_photos(photo_directory)[1])
    class_weights = calculate_class_weights(cache.masks[0])
    model = Segmenter(backbone.tail).to(memory_format=torch.channels_last)
    model.calibrate(cache.read_batch(np.arange(0, cache.photo_count, 24), epoch=0)[0])

    head = [value for name, value in model.named_parameters() if not name.startswith("tail.")]
    optimizer = torch.optim.AdamW(
        [{"params": model.tail.parameters(), "lr": recipe.tail_learning_rate}, {"params": head}],
        lr=recipe.head_learning_rate,
        weight_decay=recipe.weight_decay,
        fused=True,
    )
    batch_count = cache.photo_count // BATCH_SIZE
    scheduler = torch.optim.lr_scheduler.LambdaLR(
        optimizer,
        lambda step: min((step + 1) / WARMUP_STEP_COUNT, 1 - step / (epoch_count * batch_count)),
    )
    components = {"model": model, "optimizer": optimizer, "scheduler": scheduler}
    checkpoint_path = work_directory / recipe.checkpoint_name
    if checkpoint_path.exists():
        for name, state in torch.load(checkpoint_path).items():
            components[name].load_state_dict(state)

    for epoch in range(scheduler.last_epoch // batch_count, epoch_count):
        model.train()
        generator = np.random.default_rng(epoch)
        order = generator.permutation(cache.photo_count)[: batch_count * BATCH_SIZE]
        total_loss = 0.0
        for photo_indices in order.reshape(batch_count, BATCH_SIZE):
            features, masks = cache.read_batch(photo_indices, epoch)
            targets = convert_to_cell_shares(masks)
            if epoch < epoch_count - WHOLE_VIEW_EPOCH_COUNT:
                if generator.random() < recipe.mix_probability:
                    features, targets = mix_batch(features, targets, generator)
                features, targets = crop_batch(features, targets, generator)
            loss = calculate_loss(model, features, targets, class_weights)
            optimizer.zero_grad()
            loss.backward()
            optimizer.step()
            scheduler.step()
            total_loss += loss.item()
        torch.save({name: item.state_dict() for name, item in components.items()}, checkpoint_path)
        top_1_rate, top_5_rate = measure_top_rates(model, *tuning_set)
        print(
            f"epoch={epoch + 1} loss={total_loss / batch_count:.3f} top1={top_1_rate:.3f} "
            f"top5={top_5_rate:.3f} cpu_minutes={time.process_time() / 60:.1f}",
            flush=True,
        )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("photo_directory", type=Path)
    parser.add_argument("work_directory", type=Path)
    parser.add_argument("recipe", choices=RECIPES)
    arguments = parser.parse_args()
    torch.set_flush_denormal(True)
    train_model(arguments.photo_directory, arguments.work_directory, RECIPES[arguments.recipe])


if __name__ == "__main__":
    main()
