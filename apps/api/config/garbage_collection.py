import gc


def tune_garbage_collector() -> None:
    """Call once a process has loaded its modules.

    By default, a list of a few hundred rows triggers several collections, some of which traverse
    every module.
    """
    gc.freeze()
    gc.set_threshold(20_000)
