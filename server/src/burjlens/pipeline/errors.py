class PipelineError(Exception):
    """A failure that an operator can act on. The CLI prints its message without a traceback."""
