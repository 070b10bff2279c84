"""The Flickr simulator. Its library is described in docs/server/simulators.md."""
