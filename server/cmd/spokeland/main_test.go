package main

import (
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"testing"

	"spokeland/internal/apitest"
	"spokeland/internal/db/dbtest"
)

// binaryPath is the production binary, built outside the source tree.
var binaryPath string

var listeningLogPattern = regexp.MustCompile(`"msg":"listening","listener":"(\w+)","address":"([^"]+)"`)

func TestMain(m *testing.M) {
	outputDirectory, err := os.MkdirTemp("", "spokeland")
	if err != nil {
		panic(err)
	}
	defer os.RemoveAll(outputDirectory)
	binaryPath = filepath.Join(outputDirectory, "spokeland")
	if output, err := exec.Command("go", "build", "-o", binaryPath, ".").CombinedOutput(); err != nil {
		panic(fmt.Sprintf("build binary: %v\n%s", err, output))
	}
	m.Run()
}

// deployment is a database and an SMTP server, against which a test starts processes.
type deployment struct {
	t           *testing.T
	databaseURL string
	smtpServer  *smtpServer
}

type process struct {
	*apitest.Server
	command    *exec.Cmd
	logPath    string
	metricsURL string
}

func createDeployment(t *testing.T) deployment {
	t.Helper()
	return deployment{t: t, databaseURL: dbtest.CreateURL(t), smtpServer: startSMTPServer(t)}
}

func (d deployment) buildCommand(name string) *exec.Cmd {
	command := exec.CommandContext(d.t.Context(), binaryPath, name)
	command.Dir = d.t.TempDir()
	command.Env = append(os.Environ(),
		"DATABASE_URL="+d.databaseURL, "DATABASE_POOL_SIZE=4", "SECRET_KEY=a test secret key of over 32 characters",
		"LISTEN_HOST=127.0.0.1", "PORT=0", "METRICS_ADDRESS=127.0.0.1:0",
		"SMTP_HOST=127.0.0.1", fmt.Sprint("SMTP_PORT=", d.smtpServer.port), "SMTP_TLS=none", "SMTP_FROM=hello@example.com")
	return command
}

func (d deployment) startProcess() process {
	d.t.Helper()
	started := process{command: d.buildCommand("serve"), logPath: filepath.Join(d.t.TempDir(), "server.log")}
	logFile, err := os.Create(started.logPath)
	apitest.RequireNoError(d.t, err)
	defer logFile.Close()
	started.command.Stdout, started.command.Stderr = logFile, os.Stderr
	apitest.RequireNoError(d.t, started.command.Start())
	d.t.Cleanup(func() { _ = started.command.Wait() })

	urls := map[string]string{}
	apitest.WaitUntil(d.t, "both listeners are open", func() bool {
		for _, match := range listeningLogPattern.FindAllStringSubmatch(started.readLog(d.t), -1) {
			urls[match[1]] = "http://" + match[2]
		}
		return len(urls) == 2
	})
	started.Server = apitest.AttachServer(d.t, urls["api"], d.databaseURL, d.smtpServer.mailer)
	started.metricsURL = urls["metrics"]
	return started
}

func (p process) readLog(t *testing.T) string {
	t.Helper()
	content, err := os.ReadFile(p.logPath)
	apitest.RequireNoError(t, err)
	return string(content)
}
