from collections.abc import Sequence


def allocate_cents(amount_cents: int, weights: Sequence[int], rotation: int) -> list[int]:
    """Split amount_cents in proportion to weights, by the largest-remainder method.

    The parts sum to amount_cents. Among equal remainders, the index rotation (modulo the number of weights) gets an
    extra cent first. Weights that sum to 0 count as equal.
    """
    if amount_cents < 0:
        return [-part for part in allocate_cents(-amount_cents, weights, rotation)]
    if sum(weights) == 0:
        weights = [1] * len(weights)
    total_weight = sum(weights)
    parts = [amount_cents * weight // total_weight for weight in weights]
    remainders = [amount_cents * weight % total_weight for weight in weights]
    indexes = sorted(range(len(weights)), key=lambda index: (-remainders[index], (index - rotation) % len(weights)))
    for index in indexes[: amount_cents - sum(parts)]:
        parts[index] += 1
    return parts
