"""Learn the projection under which two views of one dish are close and other dishes are far."""

import numpy as np
import torch
from torch import Tensor

from plate.inference import DESCRIPTOR_SIZE, EMBEDDING_SIZE, PlateModel
from plate.train import ViewCache, convert_to_cell_shares

PHOTO_INTERVAL = 12
BATCH_SIZE = 8
MIN_REGION_SHARE = 0.03
SHRINKAGE = 0.5


def describe_regions(model: PlateModel, features: Tensor, masks: Tensor) -> tuple[Tensor, Tensor]:
    """Return the mean descriptor of each class in each photo, and whether the class is present."""
    _, descriptors = model.analyze_cells(features)
    shares = convert_to_cell_shares(masks)
    weights = shares / shares.sum((2, 3), keepdim=True).clamp_min(1e-6)
    is_present = shares.mean((2, 3)) >= MIN_REGION_SHARE
    is_present[:, 0] = False
    return torch.einsum("bkyx,bdyx->bkd", weights, descriptors), is_present


def collect_region_pairs(model: PlateModel, cache: ViewCache) -> Tensor:
    """Return descriptors of the same regions in two views, as (view, region, channel)."""
    photo_indices = np.arange(0, cache.photo_count, PHOTO_INTERVAL)
    pairs = []
    for batch in np.array_split(photo_indices, len(photo_indices) // BATCH_SIZE):
        first, is_in_first = describe_regions(model, *cache.read_batch(batch, epoch=0))
        second, is_in_second = describe_regions(model, *cache.read_batch(batch, epoch=1))
        pairs.append(torch.stack([first, second])[:, is_in_first & is_in_second])
    return torch.cat(pairs, dim=1)


def fit_embedding(pairs: Tensor) -> dict[str, Tensor]:
    """Whiten the differences within `pairs`, then keep the directions that vary most overall."""
    deviation, mean = torch.std_mean(pairs, dim=(0, 1))
    deviation = deviation.clamp_min(0.05)
    first, second = (pairs - mean) / deviation
    within_covariance = torch.cov((first - second).T) + SHRINKAGE * torch.eye(DESCRIPTOR_SIZE)
    eigenvalues, eigenvectors = torch.linalg.eigh(within_covariance)
    whitening = eigenvectors / eigenvalues.sqrt()
    _, directions = torch.linalg.eigh(torch.cov((first @ whitening).T))
    weight = (whitening @ directions[:, -EMBEDDING_SIZE:]).T / deviation
    return {"weight": weight[:, :, None, None], "bias": -weight @ mean}
