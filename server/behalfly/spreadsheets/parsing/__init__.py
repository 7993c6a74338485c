"""Reads a tracker file into rows. Nothing here uses the database."""
