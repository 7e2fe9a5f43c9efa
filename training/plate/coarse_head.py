"""Train a classifier on the frozen ImageNet tail, to be averaged with the segmenters."""

import argparse
from pathlib import Path

import numpy as np
import torch
from torch import Tensor, nn

from plate.backbone import STRIDE_16_CHANNEL_COUNT, TAIL_CHANNEL_COUNT, load_backbone
from plate.dataset import CLASS_COUNT
from plate.train import ViewCache, convert_to_cell_shares

COARSE_HEAD_NAME = "coarse-head.pt"
HIDDEN_CHANNEL_COUNT = 512
EPOCH_COUNT = 6
BATCH_SIZE = 32
SAMPLED_CELL_COUNT = 24
PEAK_LEARNING_RATE = 2e-3
WEIGHT_DECAY = 0.1


class CoarseHead(nn.Module):
    """Classifies each stride-32 cell from its own features and the mean of the photo's."""

    def __init__(self) -> None:
        super().__init__()
        self.cell = nn.Linear(TAIL_CHANNEL_COUNT, HIDDEN_CHANNEL_COUNT)
        self.context = nn.Sequential(
            nn.Dropout(0.5), nn.Linear(TAIL_CHANNEL_COUNT, HIDDEN_CHANNEL_COUNT)
        )
        self.classifier = nn.Sequential(
            nn.ReLU(), nn.Dropout(0.3), nn.Linear(HIDDEN_CHANNEL_COUNT, CLASS_COUNT)
        )

    def forward(self, cells: Tensor, pooled: Tensor) -> Tensor:
        """Map `cells` (batch, cell, channel) and `pooled` to logits (batch, class, cell)."""
        return self.classifier(self.cell(cells) + self.context(pooled)[:, None]).transpose(1, 2)

    def classify_grid(self, top: Tensor) -> Tensor:
        """Map the tail's output to logits on the same grid."""
        logits = self(top.flatten(2).transpose(1, 2), top.mean((2, 3)))
        return logits.reshape(-1, CLASS_COUNT, *top.shape[2:])


@torch.no_grad()
def extract_view(tail: nn.Module, cache: ViewCache) -> tuple[Tensor, Tensor]:
    """Return one view of each photo as features (photo, cell, channel) and class shares."""
    cells, targets = [], []
    for batch in np.array_split(np.arange(cache.photo_count), cache.photo_count // 8):
        features, masks = cache.read_batch(batch, epoch=0)
        tail_input = features[:, :STRIDE_16_CHANNEL_COUNT]
        top = tail(tail_input.contiguous(memory_format=torch.channels_last))
        cells.append(top.flatten(2).transpose(1, 2).half())
        targets.append(nn.functional.avg_pool2d(convert_to_cell_shares(masks), 2).flatten(2))
    return torch.cat(cells), torch.cat(targets)


def train_coarse_head(features: Tensor, targets: Tensor) -> CoarseHead:
    """Train on a sample of each photo's cells, since neighbouring cells repeat each other."""
    torch.manual_seed(0)
    head = CoarseHead()
    photo_count, cell_count, _ = features.shape
    batches = [
        photo_indices
        for _ in range(EPOCH_COUNT)
        for photo_indices in torch.randperm(photo_count).split(BATCH_SIZE)
    ]
    optimizer = torch.optim.AdamW(head.parameters(), weight_decay=WEIGHT_DECAY, fused=True)
    scheduler = torch.optim.lr_scheduler.OneCycleLR(
        optimizer, PEAK_LEARNING_RATE, total_steps=len(batches), pct_start=0.1
    )
    for photo_indices in batches:
        cells = features[photo_indices].float()
        cell_indices = torch.randperm(cell_count)[:SAMPLED_CELL_COUNT]
        logits = head(cells[:, cell_indices], cells.mean(1))
        optimizer.zero_grad()
        nn.functional.cross_entropy(logits, targets[photo_indices][..., cell_indices]).backward()
        optimizer.step()
        scheduler.step()
    return head


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("work_directory", type=Path)
    work_directory = parser.parse_args().work_directory
    torch.set_flush_denormal(True)
    tail = load_backbone(work_directory).tail.to(memory_format=torch.channels_last)
    head = train_coarse_head(*extract_view(tail, ViewCache(work_directory)))
    torch.save(head.state_dict(), work_directory / COARSE_HEAD_NAME)


if __name__ == "__main__":
    main()
