# Without a host, libpq uses the local socket and the current user.
DEFAULT_DATABASE_URL = "postgresql:///burjlens_dev"
