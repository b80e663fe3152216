from burjlens.errors import ApiError


class InvalidProofError(ApiError):
    """Not a 401, which would make the app drop its session."""

    def __init__(self, message: str) -> None:
        super().__init__(400, "invalid_proof", message)


class StoreUnavailableError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(503, "store_unavailable", message)


class StoreDisabledError(ApiError):
    def __init__(self, setting_name: str) -> None:
        super().__init__(404, "store_disabled", f"This store is disabled because {setting_name} is not set")
