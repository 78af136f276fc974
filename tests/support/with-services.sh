#!/usr/bin/env bash
# Runs a command with PostgreSQL and SeaweedFS on loopback, named by TEST_DATABASE_URL and
# TEST_S3_URL. Installs what is missing, from Debian (as root) and conda-forge (by micromamba).
set -euo pipefail
[ $# -gt 0 ] || { echo "Usage: $0 <command...>" >&2; exit 2; }

postgres_bin() { find /usr/lib/postgresql -name initdb -printf '%h\n' 2>/dev/null | sort -V | tail -1 || true; }
if [ -z "$(postgres_bin)" ]; then
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -y -qq postgresql >/dev/null
fi
PATH=$(postgres_bin):$PATH

if ! command -v weed >/dev/null; then
  prefix=${XDG_CACHE_HOME:-$HOME/.cache}/bonsai-records/seaweedfs
  [ -x "$prefix/bin/weed" ] || micromamba create -y -q -p "$prefix" -c conda-forge seaweedfs
  PATH=$PATH:$prefix/bin
fi

folder=$(mktemp -d)
mkdir "$folder/postgres" "$folder/s3"
# PostgreSQL does not run as root.
postgres_user=()
if [ "$(id -u)" = 0 ]; then
  postgres_user=(runuser -u postgres --)
  chmod 711 "$folder"
  chown postgres "$folder/postgres"
fi
as_postgres() { (cd "$folder" && "${postgres_user[@]}" "$@"); }

stop() {
  as_postgres pg_ctl stop -s -D "$folder/postgres" -m immediate || true
  if [ -n "${weed_pid:-}" ]; then { kill -KILL "$weed_pid" && wait "$weed_pid"; } 2>/dev/null || true; fi
  rm -rf "$folder"
}
trap stop EXIT

read -r pg s3 s3_rpc master master_rpc volume volume_rpc filer filer_rpc < <(node -e '
  const servers = Array.from({ length: 9 }, () => require("net").createServer().listen(0, "127.0.0.1"));
  Promise.all(servers.map((server) => require("events").once(server, "listening"))).then(() => {
    console.log(servers.map((server) => server.address().port).join(" "));
    servers.forEach((server) => server.close());
  })')

echo '{"identities": [{"name": "test", "actions": ["Admin", "Read", "Write", "List"],
  "credentials": [{"accessKey": "test", "secretKey": "test-secret"}]}]}' >"$folder/s3.json"
(cd "$folder" && exec weed server -dir=s3 -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false \
  -master.port="$master" -master.port.grpc="$master_rpc" -master.volumeSizeLimitMB=256 \
  -volume.port="$volume" -volume.port.grpc="$volume_rpc" -volume.max=32 -volume.minFreeSpace=100MiB \
  -filer.port="$filer" -filer.port.grpc="$filer_rpc" \
  -s3 -s3.port="$s3" -s3.port.grpc="$s3_rpc" -s3.port.iceberg=0 -s3.config=s3.json \
  -s3.localSocket=s3.sock -filer.localSocket=filer.sock) >"$folder/s3.log" 2>&1 &
weed_pid=$!

as_postgres initdb -D "$folder/postgres" -U test -A trust -E UTF8 --no-locale --no-sync >/dev/null
as_postgres pg_ctl start -s -w -D "$folder/postgres" -l "$folder/postgres/log" \
  -o "-p $pg -h 127.0.0.1 -k '' -N 200 -c fsync=off"

s3_put() {
  curl -fs -m 20 --noproxy '*' -o /dev/null -X PUT --aws-sigv4 aws:amz:us-east-1:s3 -u test:test-secret \
    -H 'x-amz-content-sha256: UNSIGNED-PAYLOAD' "http://127.0.0.1:$s3/$1" "${@:2}"
}
tries=0
until s3_put bonsai || true; s3_put bonsai/ready -d ready; do
  if ! kill -0 "$weed_pid" || [ $((++tries)) -gt 240 ]; then
    tail -20 "$folder/s3.log" >&2
    echo 'SeaweedFS did not start' >&2
    exit 1
  fi
  sleep 0.5
done

export TEST_DATABASE_URL=postgres://test@127.0.0.1:$pg/postgres
export TEST_S3_URL=http://test:test-secret@127.0.0.1:$s3/bonsai
"$@"
