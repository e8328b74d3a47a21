/** A phone's store brings its releases. */
export function watchReleases(_onNewRelease: (reload: () => void) => void) {}
