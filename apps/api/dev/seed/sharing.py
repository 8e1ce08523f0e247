"""Access requests."""

from dev.seed.timeline import Step, Studio


def list_steps(studio: Studio) -> list[Step]:
    return []
