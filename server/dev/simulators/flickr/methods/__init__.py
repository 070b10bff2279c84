"""The REST methods, grouped as in the Flickr API."""
