"""Settings, factories, clients and fixtures that the tests of every app share."""
