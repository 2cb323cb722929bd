name: CI

on:
    push:
        branches: [main]
    pull_request:

permissions:
    contents: read

jobs:
    check:
        runs-on: ubuntu-latest
        container: node:20-bookworm
        timeout-minutes: 90
        steps:
            - uses: actions/checkout@v4
            # The container runs as root, and the checkout belongs to the runner's user.
            - run: git config --global --add safe.directory "$GITHUB_WORKSPACE"
            - run: bash .ci/run
