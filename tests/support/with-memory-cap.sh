#!/usr/bin/env bash
# Runs a command with TEST_CGROUP_PROCS naming a new cgroup of 512 MB and no swap, which the tests
# put their server in. The cgroup is made inside the present one, so outer limits still hold.
set -euo pipefail
[ $# -gt 0 ] || { echo "Usage: $0 <command...>" >&2; exit 2; }

bytes=$((512 * 1024 * 1024))
if present=$(grep -Po '^\d+:memory:\K.*' /proc/self/cgroup); then
  group=/sys/fs/cgroup/memory$present/bonsai-$$
  cap=memory.limit_in_bytes swap=memory.swappiness events=memory.oom_control
else
  group=/sys/fs/cgroup$(grep -Po '^0::\K.*' /proc/self/cgroup)/bonsai-$$
  cap=memory.max swap=memory.swap.max events=memory.events
fi

mkdir "$group" && trap 'rmdir "$group"' EXIT
if [ ! -w "$group/$cap" ]; then
  echo 'No memory cgroup can be made here. Only peak resident memory will be judged.' >&2
  "$@"
  exit
fi
echo "$bytes" >"$group/$cap"
[ ! -e "$group/$swap" ] || echo 0 >"$group/$swap"

status=0
TEST_CGROUP_PROCS=$group/cgroup.procs "$@" || status=$?
kills=$(grep -Po '^oom_kill \K\d+' "$group/$events")
echo "Processes killed by the cap of 512 MB: $kills"
[ "$kills" = 0 ] && exit "$status"
