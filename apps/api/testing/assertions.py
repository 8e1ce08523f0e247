def assert_constant_statement_count(small_statements, large_statements):
    """Fail unless an operation ran as many SQL statements on a large data set as on a small one.

    Each argument is a response's `statements`, or the list from `capture_statements`. The caller
    asserts that the large case returned or wrote more rows.
    """
    assert small_statements, "small_statements is empty: no SQL was captured"
    assert len(large_statements) == len(small_statements), (
        f"{len(small_statements)} statements became {len(large_statements)}:\n"
        + "\n".join(large_statements)
    )
