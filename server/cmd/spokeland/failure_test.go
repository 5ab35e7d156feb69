package main

import (
	"bytes"
	"io"
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"syscall"
	"testing"
	"time"

	"spokeland/internal/apitest"
)

const (
	uploadCount   = 40
	uploaderCount = 4
)

func encodeRideUpload(server process, index int) (contentType string, body []byte) {
	ride := apitest.BuildRide(apitest.StartTime.Add(time.Duration(index)*time.Hour), rideCells...)
	return server.EncodeUpload(apitest.BuildGPXFile(ride))
}

// tryUpload reports whether the server acknowledged the ride with the given index.
func tryUpload(t *testing.T, server process, client apitest.Client, index int) bool {
	contentType, body := encodeRideUpload(server, index)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, server.URL+"/rides/upload", bytes.NewReader(body))
	apitest.RequireNoError(t, err)
	request.Header = http.Header{"Content-Type": {contentType}, "Authorization": {"Bearer " + client.Token}}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return false
	}
	defer response.Body.Close()
	return response.StatusCode == http.StatusOK
}

// uploadDuringFailure uploads rides concurrently, calls causeFailure halfway and returns which were acknowledged.
func uploadDuringFailure(t *testing.T, server process, client apitest.Client, causeFailure func()) []bool {
	acknowledgements := make([]bool, uploadCount)
	var startedCount atomic.Int32
	var uploaders sync.WaitGroup
	for firstIndex := range uploaderCount {
		uploaders.Go(func() {
			for index := firstIndex; index < uploadCount; index += uploaderCount {
				if startedCount.Add(1) == uploadCount/2 {
					causeFailure()
				}
				acknowledgements[index] = tryUpload(t, server, client, index)
			}
		})
	}
	uploaders.Wait()
	return acknowledgements
}

// assertEachRideCountsOnce repeats only the unacknowledged uploads, as the app would.
func assertEachRideCountsOnce(t *testing.T, server process, client apitest.Client, acknowledgements []bool) {
	t.Helper()
	for index, isAcknowledged := range acknowledgements {
		apitest.WaitUntil(t, "the upload succeeds", func() bool { return isAcknowledged || tryUpload(t, server, client, index) })
	}
	apitest.AssertEqual(t, uploadCount, server.CountRows(`SELECT count(*) FROM rides`))
	apitest.AssertEqual(t, len(rideCells), server.CountRows(`SELECT count(*) FROM explored_cells WHERE ride_count = $1`, uploadCount))
}

func TestKillDuringImportsLosesAndRepeatsNoRide(t *testing.T) {
	t.Parallel()
	deployment := createDeployment(t)
	server := deployment.startProcess()
	client := server.CreateUser("Nightowl")

	acknowledgements := uploadDuringFailure(t, server, client, func() {
		apitest.RequireNoError(t, server.command.Process.Kill())
	})

	assertEachRideCountsOnce(t, deployment.startProcess(), client, acknowledgements)
}

func TestDroppedDatabaseConnectionsLoseAndRepeatNoRide(t *testing.T) {
	t.Parallel()
	server := createDeployment(t).startProcess()
	client := server.CreateUser("Nightowl")

	acknowledgements := uploadDuringFailure(t, server, client, func() {
		server.CountRows(`SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity
			WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`)
		server.Database.Pool.Reset()
	})

	assertEachRideCountsOnce(t, server, client, acknowledgements)
}

func TestShutdownFinishesAnUploadInFlight(t *testing.T) {
	t.Parallel()
	server := createDeployment(t).startProcess()
	contentType, body := encodeRideUpload(server, 0)
	// With this header, the client reads no byte of the body until the handler is running.
	client := server.CreateUser("Nightowl").WithHeader("Content-Type", contentType).WithHeader("Expect", "100-continue")
	bodyReader, bodyWriter := io.Pipe()
	go func() {
		defer bodyWriter.Close()
		_, _ = bodyWriter.Write(body[:1])
		_ = server.command.Process.Signal(syscall.SIGTERM)
		apitest.WaitUntil(t, "shutdown begins", func() bool { return strings.Contains(server.readLog(t), `"msg":"draining"`) })
		_, _ = bodyWriter.Write(body[1:])
	}()

	client.Send(http.MethodPost, "/rides/upload", bodyReader).RequireSuccess()

	apitest.RequireNoError(t, server.command.Wait())
}
