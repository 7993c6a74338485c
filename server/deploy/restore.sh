#!/bin/sh
# Usage: restore.sh BACKUP_DIRECTORY FILES
# FILES is an empty file store as an rclone path. DATABASE_URL must name an empty database.
set -eu
backup_directory=$1
files=$2

if [ ! -d "$backup_directory/files" ]; then
  echo "The backup has no files directory: BACKUP_DIRECTORY=$backup_directory" >&2
  exit 1
fi

# A file that is newer than the backup would have no record, so delete-user could not remove it.
rclone mkdir "$files"
if ! rclone check --one-way --size-only "$files" "$backup_directory/files"; then
  echo "FILES must hold no file that the backup lacks. Use an empty store: FILES=$files" >&2
  exit 1
fi

pg_restore --single-transaction --no-owner --no-privileges --dbname="$DATABASE_URL" \
  "$backup_directory/database.dump"
psql --quiet --command=ANALYZE "$DATABASE_URL"
rclone copy "$backup_directory/files" "$files"
